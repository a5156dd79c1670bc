import { normalizeText } from '../src/text.ts';
import type { SourceTown } from './read-towns.ts';

/** Towns that the 2026 reform put in another province. The rest of Sud Sardegna (SU) joined Cagliari. */
const TOWN_NAMES_BY_PROVINCE = {
  OT: `Aggius, Aglientu, Alà dei Sardi, Arzachena, Badesi, Berchidda, Bortigiadas, Buddusò, Budoni, Calangianus,
    Golfo Aranci, La Maddalena, Loiri Porto San Paolo, Luogosanto, Luras, Monti, Olbia, Oschiri, Padru, Palau,
    San Teodoro, Santa Teresa Gallura, Sant'Antonio di Gallura, Telti, Tempio Pausania, Trinità d'Agultu e Vignola`,
  OG: `Arzana, Bari Sardo, Baunei, Cardedu, Elini, Gairo, Girasole, Ilbono, Jerzu, Lanusei, Loceri, Lotzorai, Osini,
    Perdasdefogu, Talana, Tertenia, Tortolì, Triei, Ulassai, Urzulei, Ussassai, Villagrande Strisaili`,
  VS: `Arbus, Barumini, Collinas, Furtei, Genuri, Gesturi, Gonnosfanadiga, Guspini, Las Plassas, Lunamatrona,
    Pabillonis, Pauli Arbarei, Samassi, San Gavino Monreale, Sanluri, Sardara, Segariu, Serramanna, Serrenti, Setzu,
    Siddi, Tuili, Turri, Ussaramanna, Villacidro, Villamar, Villanovaforru, Villanovafranca`,
  CI: `Buggerru, Calasetta, Carbonia, Carloforte, Domusnovas, Fluminimaggiore, Giba, Gonnesa, Iglesias, Masainas,
    Musei, Narcao, Nuxis, Perdaxius, Piscinas, Portoscuso, San Giovanni Suergiu, Santadi, Sant'Anna Arresi,
    Sant'Antioco, Tratalias, Villamassargia, Villaperuccio`,
  NU: 'Seulo',
};

const CODE_PREFIXES = { SS: '112', OT: '113', NU: '114', OR: '115', OG: '116', VS: '117', CA: '118', CI: '119' };

/** These towns left Cagliari after the numbering, which left two gaps in its codes. */
const LATER_TRANSFERS: Record<string, Pick<SourceTown, 'province' | 'code'>> = {
  Seui: { province: 'OG', code: '116023' },
  Teulada: { province: 'CI', code: '119024' },
};

function getReformedProvince(town: SourceTown): string {
  const entry = Object.entries(TOWN_NAMES_BY_PROVINCE).find(([, names]) => names.split(/,\s+/).includes(town.name));
  return entry?.[0] ?? (town.province === 'SU' ? 'CA' : town.province);
}

function getSortKey(town: SourceTown): string {
  return normalizeText(town.name.replaceAll("'", ''));
}

/** Gives Sardinian towns their 2026 provinces and codes. Istat numbered each province's towns alphabetically. */
export function applySardinianReform(towns: SourceTown[]): SourceTown[] {
  const reformedTowns = Object.entries(CODE_PREFIXES).flatMap(([province, prefix]) =>
    towns
      .filter((town) => town.region === 'Sardegna' && getReformedProvince(town) === province)
      .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1))
      .map((town, index) => ({
        ...town,
        province,
        code: prefix + String(index + 1).padStart(3, '0'),
        formerCodes: [...town.formerCodes, town.code],
        ...LATER_TRANSFERS[town.name],
      })),
  );
  return [...towns.filter((town) => town.region !== 'Sardegna'), ...reformedTowns];
}
