import { getModelKey } from '../searchIndex';

const GSKILL_SERIES = Object.entries({
  TZ5NR: 'Trident Z5 Neo RGB',
  TZ5R: 'Trident Z5 RGB',
  RM5NR: 'Ripjaws M5 Neo RGB',
  RS5: 'Ripjaws S5',
  FX5: 'Flare X5',
  TZR: 'Trident Z RGB',
  TZN: 'Trident Z Neo',
  SX: 'Sniper X',
  IS: 'Aegis',
  V: 'Ripjaws V',
});
const GSKILL_MODULE_COUNTS = { S: 1, D: 2, Q: 4 };
const CORSAIR_SERIES = { K4: 'LPX', W4: 'RGB PRO', H4: 'RGB PRO SL', K5: '', H5: 'RGB' };
const CRUCIAL_SPEEDS = { '32A': 3200, 266: 2666, '24A': 2400 };
const SAMSUNG_SERIES = { '76E': '860 EVO', V7E: '970 EVO', V7S: '970 EVO Plus', V8V: '980', V8P: '980 PRO' };
const WD_SERIES = { '2B0A': 'Blue SATA', '2B0C': 'Blue SN550', '3X0C': 'Black SN750', '1X0E': 'Black SN850' };
const GIGABYTE_CHIP_SUFFIXES = { 0: '', T: 'Ti', S: 'SUPER', TS: 'Ti SUPER' };

function describeGskillSeries(code) {
  const series = GSKILL_SERIES.find(([prefix]) => code.startsWith(prefix))?.[1];
  return series && `G.SKILL ${series} ${/[^X]W$/.test(code) ? 'White' : ''}`;
}

const joinKeys = (table) => Object.keys(table).join('|');

/** Makers' schemes for the part numbers that the catalog often lacks. `describe` gets the pattern's groups. */
const SCHEMES = [
  {
    source: 'F4-(\\d{4})C(\\d\\d)([SDQ])-(\\d+)G(\\w+)',
    describe: (speed, latency, kit, totalGb, code) =>
      describeGskillSeries(code)?.concat(
        ` DDR4-${speed} CL${latency} ${totalGb / GSKILL_MODULE_COUNTS[kit]}GBx${GSKILL_MODULE_COUNTS[kit]}`,
      ),
  },
  {
    source: 'F5-(\\d{4})J(\\d\\d)\\d\\d[A-Z](\\d+)G[XH](\\d)-(\\w+)',
    describe: (speed, latency, moduleGb, count, code) =>
      describeGskillSeries(code)?.concat(` DDR5-${speed} CL${latency} ${moduleGb}GBx${count}`),
  },
  {
    source: 'CM([KWH])(\\d+)GX([45])M(\\d)[A-Z](\\d{4})[CZ](\\d\\d)(W?)',
    describe: (series, totalGb, type, count, speed, latency, white) =>
      `Corsair VENGEANCE ${CORSAIR_SERIES[series + type]} DDR${type}-${speed} CL${latency} ${totalGb / count}GBx${count} ${white && 'White'}`,
  },
  {
    source: `CT(?:(\\d)K)?(\\d+)G4DF[A-Z\\d]{2}(${joinKeys(CRUCIAL_SPEEDS)})`,
    describe: (count = 1, moduleGb, speed) => `Crucial DDR4-${CRUCIAL_SPEEDS[speed]} ${moduleGb}GBx${count}`,
  },
  {
    source: 'C([TP])(?:(\\d)K)?(\\d+)G(\\d\\d)C(\\d\\d)U5(W?)',
    describe: (series, count = 1, moduleGb, speed, latency, white) =>
      `Crucial ${series === 'P' ? 'Pro' : ''} DDR5-${speed}00 CL${latency} ${moduleGb}GBx${count} ${white && 'White'}`,
  },
  { source: 'CT(\\d{3,4})(MX500|P[125])SSD[18]', describe: (sizeGb, series) => `Crucial ${series} ${sizeGb}GB` },
  {
    source: `MZ-(${joinKeys(SAMSUNG_SERIES)})(?:(\\d)T0|(\\d{3}))B`,
    describe: (series, sizeTb, sizeGb) => `Samsung ${SAMSUNG_SERIES[series]} ${sizeGb ?? sizeTb * 1000}GB`,
  },
  {
    source: `WDS(\\d{3})([GT])(${joinKeys(WD_SERIES)})`,
    describe: (size, unit, series) => `WD ${WD_SERIES[series]} ${unit === 'T' ? size * 10 : size}GB SSD`,
  },
  { source: 'SSD-CK(\\d\\.0|\\d{3})N', describe: (size) => `KIOXIA ${size < 10 ? size * 1000 : size}GB` },
  {
    source: '((?:[A-Z]+-){1,3}(?:[GR]TX?|RX)\\d{3,4}[A-Z]*)-([AO]?)(\\d\\d?)G((?:-\\w+)*)',
    describe: (name, tuning, vramGb, suffix) =>
      `ASUS ${`${name}${suffix.replace('-GAMING', '')}`.replaceAll('-', ' ')} ${tuning === 'O' ? 'OC' : ''} ${vramGb}GB`,
  },
  {
    source: 'GV-N(\\d{3})(0|TS|T|S)([A-Z\\d ]*)-(\\d\\d?)G[DL]',
    describe: (chip, suffix, series, vramGb) =>
      `GIGABYTE ${chip}0 ${GIGABYTE_CHIP_SUFFIXES[suffix]} ${series.replace(/^WF\d/, 'WINDFORCE ')} ${vramGb}GB`,
  },
  { source: 'WD(\\d\\d?)[01]EF[AR]X', describe: (sizeTb) => `WD Red ${sizeTb}TB HDD` },
  { source: 'ST(\\d{4,5})VN\\d{3}', describe: (sizeGb) => `Seagate IronWolf ${sizeGb}GB HDD` },
].map(({ source, describe }) => ({ pattern: new RegExp(`\\b${source}[\\w/-]*`, 'i'), describe }));

/** Replaces a part number that no part of the catalog has with what it encodes. */
export function decodePartNumber(searchIndex, text) {
  const scheme = SCHEMES.find(({ pattern }) => pattern.test(text));
  if (!scheme) {
    return text;
  }
  const [partNumber, ...groups] = text.match(scheme.pattern);
  const description =
    !searchIndex.entriesByModel.has(getModelKey(partNumber)) &&
    scheme.describe(...groups.map((group) => group?.toUpperCase()));
  return description ? text.replace(partNumber, `, ${description},`) : text;
}
