import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { CoverImage } from '@/components/ui/cover-image';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { FieldError } from '@/components/ui/text-field';
import { useColors } from '@/hooks/use-colors';
import { useTranslation } from '@/hooks/use-translation';
import { getErrorMessage } from '@/lib/api/api-error';
import { limits } from '@/lib/api/limits.generated';
import { formatDuration } from '@/lib/format-duration';

import type { Draft } from '../draft/draft-types';
import type { MediaKind, MediaUpload } from './use-media-upload';

const THUMBNAIL_SIZE = 52;
const BYTES_PER_MEGABYTE = 1024 * 1024;

interface MediaRowProps {
  kind: MediaKind;
  draft: Draft;
  upload: MediaUpload;
  problemMessage: string | undefined;
}

export function MediaRow({ kind, draft, upload, problemMessage }: MediaRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isAudio = kind === 'audio';
  const hasMedia = (isAudio ? draft.audioUrl : draft.artworkUrl) !== null;
  const leading = <Thumbnail kind={kind} draft={draft} />;
  const title = t(`songEditor.media.${kind}.title`);

  if (upload.progress !== null) {
    const status = t('songEditor.media.uploading', { percent: Math.round(upload.progress * 100) });
    return (
      <YStack>
        <Row
          leading={leading}
          title={title}
          subtitle={status}
          trailing={
            <IconButton
              icon="close"
              variant="neutral"
              label={t('common.cancel')}
              onPress={upload.cancelUpload}
            />
          }
        />
        <YStack paddingHorizontal="$lg" paddingBottom="$md">
          <ProgressBar progress={upload.progress} label={status} />
        </YStack>
      </YStack>
    );
  }
  if (isAudio && draft.isConverting) {
    const spinner = <ActivityIndicator aria-hidden color={colors.accentText} />;
    return (
      <Row leading={leading} title={title} subtitle={t('songEditor.media.converting')} trailing={spinner} />
    );
  }

  const conversionMessage = isAudio && draft.conversionErrorCode && t(`errors.${draft.conversionErrorCode}`);
  const errorMessage = upload.error ? getErrorMessage(upload.error, t) : conversionMessage || problemMessage;
  const subtitle = t(`songEditor.media.${kind}.${hasMedia ? 'replace' : 'hint'}`, {
    duration: formatDuration(draft.durationMs ?? 0),
    megabytes: limits[`${kind}Bytes`] / BYTES_PER_MEGABYTE,
  });

  return (
    <YStack>
      <Row leading={leading} title={title} subtitle={subtitle} onPress={upload.chooseFile} />
      {errorMessage ? (
        <XStack paddingHorizontal="$md" paddingBottom="$md">
          <YStack flex={1}>
            <FieldError message={errorMessage} />
          </YStack>
        </XStack>
      ) : null}
    </YStack>
  );
}

function Thumbnail({ kind, draft }: Pick<MediaRowProps, 'kind' | 'draft'>): ReactElement {
  if (kind === 'artwork' && draft.artworkUrl !== null) {
    return <CoverImage url={draft.artworkUrl} size={THUMBNAIL_SIZE} />;
  }
  const audioIcon = draft.audioUrl === null ? 'cloud-upload-outline' : 'musical-note';
  return (
    <YStack
      alignItems="center"
      justifyContent="center"
      width={THUMBNAIL_SIZE}
      height={THUMBNAIL_SIZE}
      borderRadius="$sm"
      backgroundColor="$accentTint"
    >
      <Icon name={kind === 'audio' ? audioIcon : 'image-outline'} size={24} color="accentText" />
    </YStack>
  );
}
