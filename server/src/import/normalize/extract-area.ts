import { SUBTYPE_CATEGORIES, type Subtype } from '@aste/domain/property';
import { addsAsset, isSurrounding, listMentions, type Mention, type Subject } from './area-mentions.ts';
import { endsWithEllipsis } from './cell-text.ts';
import { convertAres } from './parse-numbers.ts';

const TOTAL_MARKER = /complessiv|total[ei]|\b(?:il|in) tutto|commercial[ei]/;
/** Wording that sums up the lot, rather than continuing to describe the last thing named. */
const SUMMARY_CLAUSE = /^ ?(?:per |il tutto|in tutto|(?:la )?sup(?:\.|erficie) )/;
const MIN_UNIT_AREA_M2 = 12;
/** An area up to this size may be that of the room, garage or cellar named before it. */
const MAX_ACCESSORY_AREA_M2 = 45;
const MAX_APARTMENT_AREA_M2 = 1000;

function getLotSubject(subtype: Subtype | null): Subject {
  if (subtype === 'garage' || subtype === 'parking_space') return 'garage';
  if (subtype === 'building' || subtype === 'farm_building') return 'building';
  if (subtype === 'cellar' || subtype === 'storage') return subtype;
  return subtype && SUBTYPE_CATEGORIES[subtype] === 'land' ? 'land' : 'unit';
}

function isLotTotal({ area, subjects, clause, canMeasureLot, isPartial }: Mention, lotSubject: Subject): boolean {
  if (!canMeasureLot || isPartial || !TOTAL_MARKER.test(clause.replace(/(locale|fabbricato|immobile) commerciale/, '')))
    return false;
  const lastSubject = subjects.at(-1);
  if (lastSubject === lotSubject) return true;
  const followsAccessory = lastSubject === 'garage' || lastSubject === 'cellar';
  if (followsAccessory && (area ?? 0) <= MAX_ACCESSORY_AREA_M2) return false;
  // A total that follows a garden or plot may include it, unless it is the commercial area.
  const mayIncludeLand = (lastSubject === 'land' || lastSubject === 'outdoor') && !clause.includes('commercial');
  return SUMMARY_CLAUSE.test(clause) && !mayIncludeLand;
}

/** Returns the stated total, unless another area of the same kind shows that it covers only part of the lot. */
function pickTotal(totals: Mention[], lotMentions: Mention[]): Mention | undefined {
  const [total] = totals;
  if (!total || totals.some(({ area }) => area !== total.area)) return undefined;
  const isPartOfTotal = (mention: Mention): boolean =>
    (mention.area ?? 0) < (total.area ?? 0) &&
    (mention.isPartial || mention.subjects.length === 0 || mention.index < total.index);
  return lotMentions.every((mention) => mention.area === total.area || isPartOfTotal(mention)) ? total : undefined;
}

/** True for "Alloggio con cucina, camera e bagno, di 70 mq", where the area is too large for the last room. */
function closesRoomList({ area, subjects, clause, followsLocation, followsUpperFloor }: Mention): boolean {
  const listedSubjects: Subject[] = ['room', 'other'];
  if (followsLocation) listedSubjects.push('building');
  if (followsUpperFloor) listedSubjects.push('garage', 'cellar');
  const isRoomList = subjects.slice(1).every((subject) => listedSubjects.includes(subject));
  const isAfterList = subjects.at(-1) === 'room' || followsLocation;
  return isRoomList && isAfterList && clause.trim() !== '' && (area ?? 0) > MAX_ACCESSORY_AREA_M2;
}

function findLotMention(text: string, lotSubject: Subject): Mention | undefined {
  const mentions = listMentions(text, lotSubject);
  const totals = mentions.filter((mention) => isLotTotal(mention, lotSubject));
  const lotMentions = mentions.filter(
    ({ subjects }) => (subjects.findLast((subject) => subject !== 'other') ?? lotSubject) === lotSubject,
  );
  if (totals.length > 0) return pickTotal(totals, lotMentions);

  // With no total, the first area counts only if it is the main asset's, and nothing else of that kind has one.
  const [first] = mentions;
  if (!first?.canMeasureLot || first.isPartial || lotMentions.some((mention) => mention !== first)) return undefined;
  if (endsWithEllipsis(text) || addsAsset(text, lotSubject)) return undefined;
  const [firstSubject, ...laterSubjects] = first.subjects;
  const canOwnArea = (subject: Subject): boolean =>
    subject !== lotSubject && !(first.followsLocation && isSurrounding(subject));
  return firstSubject === lotSubject && (!laterSubjects.some(canOwnArea) || closesRoomList(first)) ? first : undefined;
}

/** Returns the area that a description states for the whole lot. In doubt it returns null. */
export function extractArea(description: string, subtype: Subtype | null): number | null {
  const lotSubject = getLotSubject(subtype);
  const area = findLotMention(convertAres(description.toLowerCase().replaceAll('\n', '; ')), lotSubject)?.area;
  if (!area || (lotSubject === 'unit' && area < MIN_UNIT_AREA_M2)) return null;
  return subtype === 'apartment' && area > MAX_APARTMENT_AREA_M2 ? null : area;
}
