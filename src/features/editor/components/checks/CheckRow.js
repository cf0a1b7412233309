import isEqual from 'lodash/isEqual';
import { Fragment, memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FindingRow } from './FindingRow';
import { PowerBar } from './PowerBar';
import { SeeFixesButton } from './SeeFixesButton';
import { getCheckProblems } from '../../../../../redux/compatibility/checks/checkResult';
import { getExplanation } from '../../../../components/compatibility/findingTexts';
import { RESULT_APPEARANCE } from '../../../../components/compatibility/resultAppearance';
import { RichText } from '../../../../components/ui/RichText';
import { HelpText, HelpToggle } from '../HelpToggle';

// Compared by value, because every evaluation creates new check objects.
export const CheckRow = memo(function CheckRow({ checkName, check, powerFigures, registerRow, onSeeFixes }) {
  const { t } = useTranslation();
  const [isHelpExpanded, setIsHelpExpanded] = useState(false);
  const title = t(`compatibility.checks.${checkName}.title`);
  const hasProblems = getCheckProblems(check).length > 0;

  return (
    <FindingRow
      ref={(row) => registerRow(checkName, row)}
      appearance={RESULT_APPEARANCE[check.result]}
      title={title}
      titleAccessory={
        <HelpToggle
          topic={t('checks.panel.helpTopic', { title })}
          isExpanded={isHelpExpanded}
          onChange={setIsHelpExpanded}
          style={styles.helpToggle}
        />
      }
      resultText={t(`compatibility.results.${check.result}`)}
    >
      {isHelpExpanded && <HelpText style={styles.helpText}>{t(`compatibility.checks.${checkName}.help`)}</HelpText>}
      {check.findings.map((finding) => (
        <Fragment key={finding.code}>
          <RichText>{getExplanation(t, finding)}</RichText>
          {powerFigures && <PowerBar {...powerFigures} />}
          {hasProblems && <SeeFixesButton problem={finding} onSeeFixes={onSeeFixes} />}
        </Fragment>
      ))}
    </FindingRow>
  );
}, isEqual);

const styles = StyleSheet.create({
  // Keeps the full touch target without making the title row taller.
  helpToggle: { marginVertical: -11, marginHorizontal: -6 },
  helpText: { marginTop: 4 },
});
