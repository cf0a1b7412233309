import { useTranslation } from 'react-i18next';

import { getChangeBadges } from './changeTexts';
import { Badge } from '../ui/Badge';

/** A badge for each finding of a change, without a container. */
export function ChangeBadges({ assessment }) {
  const { t } = useTranslation();
  return getChangeBadges(t, assessment).map((badge) => <Badge key={badge.text} {...badge} />);
}
