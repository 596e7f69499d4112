import { XStack, YStack } from '@tamagui/stacks';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useTranslation } from '@/hooks/use-translation';
import { limits } from '@/lib/api/limits.generated';

import { AuditionButton } from '../audio/audition-button';
import { characterLimitByField, findProblemMessage, type Problem } from '../draft/draft-problems';
import type { DraftSession } from '../draft/draft-session';
import type { DraftLine } from '../draft/draft-types';
import {
  approveTranslations,
  deleteLine,
  isAiDrafted,
  isLineBlank,
  setHanzi,
  setTranslation,
  TRANSLATION_LANGUAGES,
  translationFieldByLanguage,
  updateLine,
} from '../draft/line-edits';
import { useDraftLines } from '../draft/use-draft-session';

interface LineSheetProps {
  session: DraftSession;
  lineId: string;
  problems: Problem[];
  onOpenLine: (lineId: string) => void;
  onAddLine: (index: number) => void;
  onClose: () => void;
}

/** Every keystroke goes into the draft, so the sheet has nothing to save or to lose. */
export function LineSheet({
  session,
  lineId,
  problems,
  onOpenLine,
  onAddLine,
  onClose,
}: LineSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const lines = useDraftLines(session);
  const index = lines.findIndex(({ id }) => id === lineId);
  const line = lines[index];
  if (!line) return null;

  const title = t('lyricEditor.line.title', { number: index + 1 });
  const editLine = (field: string, update: (line: DraftLine) => DraftLine): void =>
    session.editLines((currentLines) => updateLine(currentLines, lineId, update), `${lineId}:${field}`);

  const removeLine = (): void => {
    session.editLines((currentLines) => deleteLine(currentLines, lineId));
    onClose();
  };

  const approveLine = (): void => {
    session.editLines((currentLines) => approveTranslations(currentLines, line));
    const nextLine = session.store.getState().content.lines.find(isAiDrafted);
    if (nextLine) onOpenLine(nextLine.id);
    else onClose();
  };

  const closeSheet = isLineBlank(line) ? removeLine : onClose;

  return (
    <Sheet isOpen isTitleHidden title={title} onClose={closeSheet}>
      <XStack alignItems="center" gap="$sm">
        <YStack flex={1} paddingLeft="$xs">
          <Text role="heading" variant="section">
            {title}
          </Text>
        </YStack>
        <AuditionButton session={session} lineIndex={index} />
        <NeighborButton line={lines[index - 1]} direction="up" onOpenLine={onOpenLine} />
        <NeighborButton line={lines[index + 1]} direction="down" onOpenLine={onOpenLine} />
      </XStack>
      <YStack key={lineId} gap="$md">
        <TrimmedField
          label={t('lyricEditor.line.hanzi')}
          value={line.hanzi}
          autoFocus={line.hanzi === ''}
          characterLimit={characterLimitByField.hanzi}
          error={findProblemMessage(problems, 'hanzi')}
          onChangeText={(text) => editLine('hanzi', (currentLine) => setHanzi(currentLine, text))}
        />
        {TRANSLATION_LANGUAGES.map((language) => {
          const field = translationFieldByLanguage[language];
          return (
            <TrimmedField
              key={language}
              label={t(`editor.languages.${language}`)}
              value={line[field]}
              characterLimit={characterLimitByField[field]}
              hint={line.aiDraftedLanguages?.includes(language) ? t('lyricEditor.line.aiHint') : undefined}
              error={findProblemMessage(problems, field)}
              onChangeText={(text) =>
                editLine(field, (currentLine) => setTranslation(currentLine, language, text))
              }
            />
          );
        })}
      </YStack>
      <XStack alignItems="center" gap="$sm">
        <IconButton
          icon="trash-outline"
          color="accentText"
          label={t('lyricEditor.line.delete')}
          onPress={removeLine}
        />
        <IconButton
          icon="add"
          label={t('lyricEditor.line.addBelow')}
          isDisabled={lines.length >= limits.linesPerSong || isLineBlank(line)}
          onPress={() => onAddLine(index + 1)}
        />
        <Button
          label={t(isAiDrafted(line) ? 'lyricEditor.line.approve' : 'common.done')}
          style={{ flex: 1 }}
          onPress={isAiDrafted(line) ? approveLine : closeSheet}
        />
      </XStack>
    </Sheet>
  );
}

interface NeighborButtonProps extends Pick<LineSheetProps, 'onOpenLine'> {
  line: DraftLine | undefined;
  direction: 'up' | 'down';
}

function NeighborButton({ line, direction, onOpenLine }: NeighborButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={`chevron-${direction}`}
      label={t(direction === 'up' ? 'lyricEditor.line.previous' : 'lyricEditor.line.next')}
      isDisabled={!line}
      onPress={() => line && onOpenLine(line.id)}
    />
  );
}

/** The draft stores trimmed text, so the field shows what was typed for as long as the two agree. */
function TrimmedField({
  value,
  onChangeText,
  ...fieldProps
}: ComponentProps<typeof TextField>): ReactElement {
  const [typedText, setTypedText] = useState(value);
  return (
    <TextField
      {...fieldProps}
      multiline
      submitBehavior="blurAndSubmit"
      enterKeyHint="done"
      style={{ minHeight: 52 }}
      value={typedText.trim().normalize('NFC') === value.normalize('NFC') ? typedText : value}
      onChangeText={(text) => {
        const singleLineText = text.replace(/[\r\n]+/g, ' ');
        setTypedText(singleLineText);
        onChangeText?.(singleLineText);
      }}
    />
  );
}
