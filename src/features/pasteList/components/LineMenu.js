import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CandidateRow } from './CandidateRow';
import { ActionRow } from '../../../components/ui/ActionRow';
import { ListCard } from '../../../components/ui/Card';
import { Sheet } from '../../../components/ui/Sheet';
import { spacing } from '../../../infrastructure/theme';

export function LineMenu({ line, lineActions, onClose }) {
  const { t } = useTranslation();
  const alternatives = line.candidates.filter((part) => part.id !== line.part?.id);

  return (
    <Sheet title={line.name} onClose={onClose}>
      {alternatives.length > 0 && (
        <ListCard style={styles.alternatives}>
          {alternatives.map((part) => (
            <CandidateRow key={part.id} part={part} onChoose={() => lineActions.choosePart(line, part)} />
          ))}
        </ListCard>
      )}
      <ListCard>
        <ActionRow icon="magnify" title={t('pasteList.menu.search')} onPress={() => lineActions.openSearch(line)} />
        <ActionRow
          icon="pencil-outline"
          title={t('pasteList.menu.enter')}
          onPress={() => lineActions.openCustomForm(line)}
        />
        {line.outcome !== 'otherItem' && (
          <ActionRow
            icon="tag-outline"
            title={t('pasteList.menu.keepAsOtherItem')}
            description={t('pasteList.menu.keepAsOtherItemDescription')}
            onPress={() => lineActions.keepAsOtherItem(line)}
          />
        )}
        <ActionRow
          icon={line.isLeftOut ? 'plus-circle-outline' : 'minus-circle-outline'}
          title={t(line.isLeftOut ? 'pasteList.menu.include' : 'pasteList.menu.leaveOut')}
          onPress={() => lineActions.setLeftOut(line, !line.isLeftOut)}
        />
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  alternatives: { marginBottom: spacing.md },
});
