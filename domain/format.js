const NO_BREAK_SPACE = '\u00a0';

const SEPARATORS = {
  nb: { group: NO_BREAK_SPACE, decimal: ',' },
  en: { group: ',', decimal: '.' },
};

/** `66 kr`, `1 234,50 kr`. */
export function formatOre(ore, language) {
  const { group, decimal } = SEPARATORS[language];
  const size = Math.abs(ore);
  const kroner = String(Math.floor(size / 100)).replace(/\B(?=(\d{3})+$)/g, group);
  const fraction = size % 100 ? decimal + String(size % 100).padStart(2, '0') : '';
  return `${ore < 0 ? '−' : ''}${kroner}${fraction}${NO_BREAK_SPACE}kr`;
}

export const formatDecimal = (number, language) =>
  String(number).replace('.', SEPARATORS[language].decimal);

/** `350 m`, `1,4 km`. */
export function formatDistance(metres, language) {
  const rounded = Math.round(metres / 10) * 10;
  if (rounded < 1000) return `${rounded}${NO_BREAK_SPACE}m`;
  return `${formatDecimal(Math.round(metres / 100) / 10, language)}${NO_BREAK_SPACE}km`;
}

/** Minutes since midnight as `09:05`. */
export const formatMinute = (minute) =>
  [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');

/** `EL 12345` for an ordinary Norwegian plate; any other as stored. */
export const formatPlate = (plate) =>
  plate.replace(/^([A-Z]{2})(\d{4,5})$/, `$1${NO_BREAK_SPACE}$2`);

/** `+47 412 34 567` for a Norwegian number; any other as stored. */
export const formatPhone = (phone) => phone.replace(/^\+47(\d{3})(\d\d)(\d{3})$/, '+47 $1 $2 $3');
