import { useTranslation } from 'react-i18next';

import { getVerdict } from './statusText';
import { Badge } from '../ui/Badge';

/** In a narrow column, `isStacked` breaks the line before the verdict's detail instead of inside it. */
export function StatusBadge({ evaluation, isStacked = false, style }) {
  const { t } = useTranslation();
  const { text, detail, icon, color } = getVerdict(t, evaluation);
  const shownText = isStacked && detail ? text.replace(detail, `\n${detail}`) : text;
  return <Badge text={shownText} icon={icon} color={color} style={style} />;
}
