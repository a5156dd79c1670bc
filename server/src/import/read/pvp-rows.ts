import { findOnlyMainAsset } from '../normalize/parse-subtype.ts';
import { listJsonObjects, toJsonObject, type JsonObject } from './json-object.ts';
import type { SourceRow } from './source-row.ts';

// Saved replies of the Portale delle Vendite Pubbliche. Only the keys named here are read, which leaves out the people.
const RESOURCE_ORIGIN = 'https://resource-pvp.giustizia.it';
const NOTICE_URL = 'https://pvp.giustizia.it/pvp/it/detail_annuncio.page?idAnnuncio=';
const PHOTO_ATTACHMENT_CODE = 'IMGBE';

type PvpRow = Pick<SourceRow, 'values' | 'isSkipped'>;

function getResourceUrl(link: unknown): unknown {
  return typeof link === 'string' && link.startsWith('/')
    ? RESOURCE_ORIGIN + link.replace(/[ #|]/g, encodeURIComponent)
    : link;
}

function getNoticeUrl(saleId: unknown): string | null {
  return typeof saleId === 'number' || typeof saleId === 'string' ? NOTICE_URL + saleId : null;
}

function isOtherGoods(lotType: unknown): boolean {
  return typeof lotType === 'string' && lotType.trim().toUpperCase() !== 'IMMOBILI';
}

function readSearchRow(sale: JsonObject): PvpRow {
  const address = toJsonObject(sale.indirizzo);
  const coordinates = toJsonObject(address.coordinate);
  return {
    isSkipped: isOtherGoods(sale.tipoLotto),
    values: {
      id: sale.id,
      official_url: getNoticeUrl(sale.id),
      description: sale.descLotto,
      category: sale.categoriaLotto,
      subtype: sale.categoriaBene,
      city: address.citta,
      province: address.provincia,
      address: [address.via, address.numeroCivico],
      lat: coordinates.latitudine,
      lng: coordinates.longitudine,
      occupancy: sale.disponibilita,
      court: sale.tribunale,
      case_code: sale.procedura,
      lot_number: sale.numeroLotto,
      photos: getResourceUrl(sale.immagineCover ?? sale.immagine),
      status: sale.esito ?? 'scheduled',
      auction_at: sale.dataOraVendita ?? sale.dataVendita,
      auction_time: sale.orarioVendita,
      starting_price_eur: sale.prezzoBaseAsta,
      minimum_offer_eur: sale.offertaMinima,
      minimum_raise_eur: sale.rialzoMinimo,
    },
  };
}

function readDetail(sale: JsonObject): PvpRow {
  const lot = toJsonObject(sale.lotto);
  // The top-level `indirizzo` is the venue of the sale, not the lot.
  const address = toJsonObject(lot.indirizzo);
  const coordinates = toJsonObject(address.coordinate);
  const courtCase = toJsonObject(sale.procedura);
  const assets = listJsonObjects(sale.beni);
  const { photos = [], documents = [] } = Object.groupBy(listJsonObjects(sale.allegati), (attachment) =>
    attachment.codiceTipoAllegato === PHOTO_ATTACHMENT_CODE ? 'photos' : 'documents',
  );
  const mainAsset = findOnlyMainAsset(assets, (asset) => asset.codTipologiaBene);
  return {
    isSkipped: isOtherGoods(lot.codTipoLotto),
    values: {
      id: sale.idVendita,
      official_url: getNoticeUrl(sale.idVendita),
      description: lot.descLotto,
      category: lot.codTipoCategLotto,
      subtype: assets.map((asset) => asset.codTipologiaBene),
      town_code: address.codComune,
      city: address.descComune,
      province: address.codProvincia ?? address.descProvincia,
      address: [address.via, address.numeroCivico],
      lat: coordinates.latitudine,
      lng: coordinates.longitudine,
      area_m2: mainAsset?.superficie,
      rooms: mainAsset?.numeroVani,
      occupancy: assets.map((asset) => asset.disponibilita),
      appraised_value_eur: sale.impoStima,
      court: courtCase.descUfficio,
      case_code: courtCase.numeRg,
      case_year: courtCase.numeAnnoRg,
      case_register: [courtCase.descTipoRito, courtCase.descTipoRegistro],
      lot_number: lot.codLotto,
      photos: [...assets.flatMap((asset) => listJsonObjects(asset.allegati)), ...photos].map((photo) =>
        getResourceUrl(photo.linkAllegato),
      ),
      documents: documents.map((document) => ({
        kind: document.codiceTipoAllegato,
        url: getResourceUrl(document.linkAllegato),
      })),
      status: sale.esito,
      auction_at: sale.dataVendita,
      auction_time: sale.oraVendita,
      offer_deadline_at: sale.dataTermPresOff,
      offer_deadline_time: sale.oraTermPresOff,
      starting_price_eur: sale.impoBaseAsta,
      minimum_offer_eur: sale.impoOffertaMinima,
      minimum_raise_eur: sale.impoOffertaAumento,
      sale_type: sale.codTipoVendita,
      sale_mode: sale.codModVendita,
    },
  };
}

/** Reads a row of a PVP search or a PVP detail, with or without its envelope. Returns null for any other object. */
export function readPvpRow(record: JsonObject): PvpRow | null {
  const sale = toJsonObject(record.body ?? record);
  if ('idVendita' in sale && 'impoBaseAsta' in sale) return readDetail(sale);
  return 'tipoLotto' in sale && typeof sale.indirizzo !== 'string' ? readSearchRow(sale) : null;
}
