import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { CardGroup, SectionLabel } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ScreenScrollView } from '@/components/ui/screen';
import { FieldError, TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/layout';
import { useTranslation } from '@/hooks/use-translation';

import { characterLimitByField, findProblemMessage, type Problem } from '../draft/draft-problems';
import type { DraftSession } from '../draft/draft-session';
import { MediaRow } from './media-row';
import type { MediaKind, MediaUpload } from './use-media-upload';

const GENRES = ['ballad', 'chart', 'drama'] as const;
const MEDIA_KINDS = ['audio', 'artwork'] as const;

interface DetailsTabProps {
  session: DraftSession;
  problems: Problem[];
  uploads: Record<MediaKind, MediaUpload>;
}

export function DetailsTab({ session, problems, uploads }: DetailsTabProps): ReactElement {
  const { t } = useTranslation();
  const draft = useStore(session.store, (state) => state.draft);
  const details = useStore(session.store, ({ content }) => content.details);
  const genreMessage = details.genre === null && findProblemMessage(problems, 'genre');

  function renderField(field: 'title' | 'titleHanzi' | 'artist' | 'credit'): ReactElement {
    return (
      <TextField
        label={t(`songEditor.fields.${field}`)}
        value={details[field]}
        onChangeText={(text) => session.editDetails({ [field]: text }, field)}
        characterLimit={characterLimitByField[field]}
        error={findProblemMessage(problems, field)}
        autoCorrect={false}
      />
    );
  }

  return (
    <ScreenScrollView contentContainerStyle={{ gap: spacing.lg, paddingBottom: spacing.lg }}>
      <CardGroup>
        {MEDIA_KINDS.map((kind) => (
          <MediaRow
            key={kind}
            kind={kind}
            draft={draft}
            upload={uploads[kind]}
            problemMessage={findProblemMessage(problems, kind)}
          />
        ))}
      </CardGroup>
      {renderField('titleHanzi')}
      {renderField('title')}
      {renderField('artist')}
      <YStack gap={2}>
        <SectionLabel>{t('songEditor.fields.genre')}</SectionLabel>
        <XStack role="radiogroup" aria-label={t('songEditor.fields.genre')} flexWrap="wrap" columnGap="$sm">
          {GENRES.map((genre) => (
            <Chip
              key={genre}
              label={t(`common.genres.${genre}`)}
              isSelected={genre === details.genre}
              onPress={() => session.editDetails({ genre })}
            />
          ))}
        </XStack>
        {genreMessage ? <FieldError message={genreMessage} /> : null}
      </YStack>
      {renderField('credit')}
    </ScreenScrollView>
  );
}
