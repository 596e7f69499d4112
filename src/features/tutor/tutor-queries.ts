import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { AccessibilityInfo } from 'react-native';

import { useUserId } from '@/features/account/session-store';
import { useSettingsStore } from '@/features/settings/settings-store';
import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import type { Language } from '@/lib/i18n';
import { queryClient } from '@/lib/query-client';

import { getPlainText } from './parse-answer';

/** Refetching while the limit is reached enables the input again after midnight. */
const LIMIT_REFETCH_INTERVAL_MS = 60_000;

export type TutorMessage = Pick<Schemas['TutorMessage'], 'messageId' | 'role' | 'text'>;

interface MessagePage {
  items: TutorMessage[];
  nextCursor: string | null;
}

export interface Question {
  messageId: string;
  text: string;
}

function getTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}

export function useTutorQuota(): UseQueryResult<Schemas['TutorQuota']> {
  return useQuery({
    queryKey: ['tutor-quota', useUserId()],
    queryFn: () =>
      callApi((api) => api.GET('/tutor/quota', { params: { query: { timeZone: getTimeZone() } } })),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.remainingCount === 0 && LIMIT_REFETCH_INTERVAL_MS,
  });
}

/** The messages of one line, oldest first. */
export function useTutorMessages(lineId: string): UseInfiniteQueryResult<TutorMessage[]> {
  return useInfiniteQuery({
    queryKey: ['tutor-messages', useUserId(), lineId],
    queryFn: ({ pageParam: cursor }): Promise<MessagePage> =>
      callApi((api) => api.GET('/tutor/messages', { params: { query: { lineId, cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items).reverse(),
  });
}

function prependExchange(
  history: InfiniteData<MessagePage>,
  { messageId, text }: Question,
  answer: string,
): InfiniteData<MessagePage> {
  const exchange: TutorMessage[] = [
    { messageId, role: 'assistant', text: answer },
    { messageId, role: 'user', text },
  ];
  const pages = history.pages.map((page, index) => {
    // A refetch may already have brought the answer to a question that timed out.
    const otherItems = page.items.filter((message) => message.messageId !== messageId);
    return { ...page, items: index === 0 ? [...exchange, ...otherItems] : otherItems };
  });
  return { ...history, pages };
}

export function useSendQuestion(
  lineId: string,
  language: Language,
): UseMutationResult<unknown, Error, Question> {
  const userId = useUserId();
  const script = useSettingsStore((settings) => settings.script);
  const quotaKey = ['tutor-quota', userId];
  const messagesKey = ['tutor-messages', userId, lineId];
  return useMutation({
    mutationFn: (question: Question) =>
      callApi((api) =>
        api.POST('/tutor', { body: { ...question, lineId, language, script, timeZone: getTimeZone() } }),
      ),
    onSuccess: async ({ answer, remainingCount, resetsAt }, question) => {
      AccessibilityInfo.announceForAccessibility(getPlainText(answer));
      // A refetch that began before the answer was stored would overwrite it.
      await Promise.all([quotaKey, messagesKey].map((queryKey) => queryClient.cancelQueries({ queryKey })));
      queryClient.setQueryData(quotaKey, { remainingCount, resetsAt });
      queryClient.setQueryData<InfiniteData<MessagePage>>(
        messagesKey,
        (history) => history && prependExchange(history, question, answer),
      );
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: quotaKey }),
  });
}
