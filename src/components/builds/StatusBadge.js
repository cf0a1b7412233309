import { useTranslation } from 'react-i18next';

import { getVerdict } from './statusText';
import { Badge } from '../ui/Badge';

export function StatusBadge({ evaluation, style }) {
  const { t } = useTranslation();
  const { text, icon, color } = getVerdict(t, evaluation);
  return <Badge text={text} icon={icon} color={color} style={style} />;
}
