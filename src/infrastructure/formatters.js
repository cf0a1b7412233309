import dayjs from 'dayjs';

export const UNKNOWN_VALUE_TEXT = '—';

const DATE_PATTERNS = {
  en: { date: 'MMM D, YYYY', month: 'MMM YYYY', monthDay: 'MMM D', dateTime: 'MMM D, H:mm' },
  ja: { date: 'YYYY年M月D日', month: 'YYYY年M月', monthDay: 'M月D日', dateTime: 'M月D日 H:mm' },
};

// Japanese and English group digits alike. Intl.NumberFormat would load locale data during the launch.
export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatYen(amountJpy) {
  return `¥${formatInteger(amountJpy)}`;
}

export function formatYenDifference(differenceJpy) {
  if (differenceJpy === 0) {
    return `±${formatYen(0)}`;
  }
  return `${differenceJpy > 0 ? '+' : '−'}${formatYen(Math.abs(differenceJpy))}`;
}

/** @param {'date' | 'month' | 'monthDay' | 'dateTime'} style */
export function formatDate(date, language, style = 'date') {
  return dayjs(date).format(DATE_PATTERNS[language][style]);
}
