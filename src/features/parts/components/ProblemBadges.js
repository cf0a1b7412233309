import { useTranslation } from 'react-i18next';

import { getBadgeText } from '../../../components/compatibility/findingTexts';
import { RESULT_APPEARANCE } from '../../../components/compatibility/resultAppearance';
import { Badge } from '../../../components/ui/Badge';

export function ProblemBadges({ problems, slot }) {
  const { t } = useTranslation();

  return problems.map((problem) => (
    <Badge key={problem.code} text={getBadgeText(t, problem, slot)} {...RESULT_APPEARANCE[problem.result]} />
  ));
}
