import { chunk } from 'es-toolkit';

import type { AiClient } from '../src/integrations/ai/ai-client.js';

const sampleTexts = {
  en: {
    pattern: 'Sample breakdown',
    notice: 'This is a sample. Set AI_BASE_URL and AI_MODEL on the server for real answers.',
    role: 'Sample',
    gloss: 'sample meaning',
    reuse: ['This is a sample sentence.', 'This is a sample too.'],
    lineLabel: 'Your line',
    translation: 'Sample translation',
  },
  es: {
    pattern: 'Análisis de muestra',
    notice:
      'Esto es una muestra. Configura AI_BASE_URL y AI_MODEL en el servidor para obtener respuestas reales.',
    role: 'Muestra',
    gloss: 'significado de muestra',
    reuse: ['Esta es una frase de muestra.', 'Esta también es una muestra.'],
    lineLabel: 'Tu verso',
    translation: 'Traducción de muestra',
  },
} as const;

/** Stands in when no provider is configured. Every text says that it is a sample. */
export const sampleAiClient: AiClient = {
  cacheScope: 'sample',

  explainGrammar({ line, language }) {
    const { pattern, notice, role, gloss, reuse } = sampleTexts[language];
    return Promise.resolve({
      pattern,
      summary: notice,
      parts: chunk(line.words, 2).map((words) => ({ segment: words.join(''), role, gloss })),
      reuse: [
        { hanzi: '这是一个例子。', translation: reuse[0] },
        { hanzi: '这也是一个例子。', translation: reuse[1] },
      ],
    });
  },

  answerQuestion({ line, language }) {
    const { notice, lineLabel } = sampleTexts[language];
    return Promise.resolve(
      `${notice}\n\n**${lineLabel}**\n- ${line.hanzi}\n- *${line.pinyin}*\n- ${line.translation}`,
    );
  },

  draftTranslations({ lines, language }) {
    return Promise.resolve(lines.map(() => sampleTexts[language].translation));
  },

  draftWords(words) {
    return Promise.resolve(
      words.map(({ hanzi }) => ({
        meaningsEs: [sampleTexts.es.gloss],
        example: { hanzi: `例子：${hanzi}。`, en: sampleTexts.en.reuse[0], es: sampleTexts.es.reuse[0] },
      })),
    );
  },
};
