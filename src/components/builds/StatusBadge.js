import { useTranslation } from 'react-i18next';

import { getStatusText } from './statusText';
import { STATUS_APPEARANCE } from '../compatibility/resultAppearance';
import { Badge } from '../ui/Badge';

export function StatusBadge({ evaluation, style }) {
  const { t } = useTranslation();
  return <Badge text={getStatusText(t, evaluation)} {...STATUS_APPEARANCE[evaluation.status]} style={style} />;
}
