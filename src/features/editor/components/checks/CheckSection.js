import { useTranslation } from 'react-i18next';

import { CheckRow } from './CheckRow';
import { getBuildParts } from '../../../../../redux/compatibility/buildParts';
import { CHECK_NAMES } from '../../../../../redux/compatibility/checks/checkNames';
import { ListCard } from '../../../../components/ui/Card';
import { SectionHeader } from '../../../../components/ui/SectionHeader';

export function CheckSection({ items, evaluation, registerCheckRow, onSeeFixes }) {
  const { t } = useTranslation();
  const { checks, power, estimatedPowerW } = evaluation;
  const passCount = CHECK_NAMES.filter((checkName) => checks[checkName].result === 'pass').length;
  const { psu } = getBuildParts(items);
  const powerFigures = checks.psu.result !== 'notChecked' && { power, estimatedPowerW, wattage: psu.specs.wattage };

  return (
    <>
      <SectionHeader
        title={t('checks.panel.title')}
        caption={t('checks.panel.passCount', { passCount, checkCount: CHECK_NAMES.length })}
      />
      <ListCard>
        {CHECK_NAMES.map((checkName) => (
          <CheckRow
            key={checkName}
            registerRow={registerCheckRow}
            checkName={checkName}
            check={checks[checkName]}
            powerFigures={checkName === 'psu' && powerFigures}
            onSeeFixes={onSeeFixes}
          />
        ))}
      </ListCard>
    </>
  );
}
