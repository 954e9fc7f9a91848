import OpenAI from 'openai';
import { z } from 'zod';

import type { AssistantRequest } from '../src/data/services/backend-contract';
import { BackendError, createConnectionError, createStatusError } from './backend-error';
import type { Config } from './config';

const MODEL_SERVICE = 'model service';
const MS_PER_DAY = 24 * 60 * 60 * 1000;

const INSTRUCTIONS = `You are the assistant of Cellwright, an app that builds and analyses crystals and molecules.
Answer questions on crystallography, chemistry and materials science in the language of the question, in at most 200 words.
Write plain text with Unicode symbols. You may use **bold** and lists, but no LaTeX, tables or headings.
If a structure is attached, you know only its formula and cell: say so when the answer needs more. Say when you are unsure.`;

const completionSchema = z.object({
  choices: z
    .array(
      z.object({
        finish_reason: z.string().nullish(),
        message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
      }),
    )
    .min(1),
});

function formatPrompt({ question, context }: AssistantRequest): string {
  if (!context) return question;
  const { formula, cell } = context;
  const cellText = cell
    ? `; cell a = ${cell.a} Å, b = ${cell.b} Å, c = ${cell.c} Å, α = ${cell.alpha}°, β = ${cell.beta}°, γ = ${cell.gamma}°`
    : '';
  return `Attached structure: ${formula}${cellText}\n\n${question}`;
}

function readAnswer(completion: unknown): string {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  const finishReason = choice?.finish_reason;
  if (choice?.message.refusal || finishReason === 'content_filter')
    throw new BackendError('assistant-refused', `${MODEL_SERVICE} refused the question`);
  const answer = choice?.message.content?.trim();
  if (!answer || finishReason === 'tool_calls' || finishReason === 'function_call')
    throw new BackendError('provider-failed', `${MODEL_SERVICE} returned no answer text`);
  return finishReason === 'length' ? `${answer}…` : answer;
}

export type Assistant = (request: AssistantRequest, signal: AbortSignal) => Promise<string>;

/** Asks any OpenAI-compatible service. Without model settings, and past the daily cap, it is unavailable. */
export function createAssistant(config: Config): Assistant {
  const { MODEL_BASE_URL: baseURL, MODEL_API_KEY: apiKey, MODEL_NAME: model } = config;
  if (!baseURL || !model)
    return () => Promise.reject(new BackendError('assistant-unavailable', 'model settings are not set'));
  // The client's own retries would wait past the deadline, and its debug log would hold the question.
  const client = new OpenAI({ baseURL, apiKey, maxRetries: 0, logLevel: 'off', organization: null, project: null });
  const tokenLimitField =
    config.MODEL_TOKEN_LIMIT_FIELD ??
    (new URL(baseURL).hostname === 'api.openai.com' ? 'max_completion_tokens' : 'max_tokens');
  let usage = { day: 0, callCount: 0 };

  function countCall(): void {
    const day = Math.floor(Date.now() / MS_PER_DAY);
    usage = { day, callCount: (usage.day === day ? usage.callCount : 0) + 1 };
    if (usage.callCount > config.MODEL_CALLS_PER_DAY)
      throw new BackendError(
        'assistant-unavailable',
        `MODEL_CALLS_PER_DAY of ${config.MODEL_CALLS_PER_DAY} is reached`,
      );
  }

  return async (request, signal) => {
    countCall();
    const messages = [
      { role: 'system' as const, content: INSTRUCTIONS },
      { role: 'user' as const, content: formatPrompt(request) },
    ];
    const completion = await client.chat.completions
      .create({ model, messages, [tokenLimitField]: config.MODEL_TOKEN_LIMIT }, { signal })
      .catch((error: unknown) => {
        throw error instanceof OpenAI.APIError && error.status
          ? createStatusError(MODEL_SERVICE, error.status)
          : createConnectionError(MODEL_SERVICE, signal);
      });
    return readAnswer(completion);
  };
}
