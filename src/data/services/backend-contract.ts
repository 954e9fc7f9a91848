/** The requests and replies of the backend. The app and the server validate with the same schemas. */
import { z } from 'zod';

export const MAX_QUESTION_LENGTH = 2000;
export const MAX_QUERY_LENGTH = 200;
const MAX_FORMULA_LENGTH = 1000;

const cellValueSchema = z.number().positive().max(100_000);

/** Strict, so that nothing but the formula and the cell can leave the device with a question. */
const projectContextSchema = z.strictObject({
  formula: z
    .string()
    .max(MAX_FORMULA_LENGTH)
    .regex(/^[A-Za-z0-9.]*$/),
  /** In Å and degrees. A molecule has none. */
  cell: z
    .strictObject({
      a: cellValueSchema,
      b: cellValueSchema,
      c: cellValueSchema,
      alpha: cellValueSchema,
      beta: cellValueSchema,
      gamma: cellValueSchema,
    })
    .optional(),
});

/** POST /assistant */
export const assistantRequestSchema = z.strictObject({
  question: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
  context: projectContextSchema.optional(),
});
export const assistantReplySchema = z.object({ answer: z.string().min(1) });

const sourceSchema = z.enum(['pubchem', 'materials-project', 'cod']);

/** POST /search/molecule and POST /search/material. The query is in the body, which proxies do not log. */
export const searchRequestSchema = z.strictObject({ query: z.string().trim().min(1).max(MAX_QUERY_LENGTH) });
const searchRowSchema = z.object({
  id: z.string(),
  title: z.string(),
  preview: z.string(),
  source: sourceSchema,
});
export const searchReplySchema = z.object({
  rows: z.array(searchRowSchema),
  /** The providers that failed, while another answered. */
  unavailableSources: z.array(sourceSchema),
});

/** GET /structures/:id. An ID is a PubChem CID, "mp-134" or "cod-1000041". */
export const structureIdSchema = z.string().regex(/^([1-9]\d{0,9}|mp-[1-9]\d{0,11}|cod-\d{7})$/);
export const structureReplySchema = z.object({ format: z.enum(['mol', 'cif']), text: z.string() });

/** The HTTP status of each error. Its body is `{ error: code }`. */
export const BACKEND_ERROR_STATUSES = {
  'invalid-request': 400,
  'invalid-material-query': 400,
  'not-found': 404,
  'request-too-large': 413,
  'assistant-refused': 422,
  'rate-limited': 429,
  'internal-error': 500,
  'provider-failed': 502,
  'provider-busy': 503,
  'assistant-unavailable': 503,
  'provider-timeout': 504,
} as const;

export type BackendErrorCode = keyof typeof BACKEND_ERROR_STATUSES;
export type ProjectContext = z.infer<typeof projectContextSchema>;
export type AssistantRequest = z.infer<typeof assistantRequestSchema>;
export type StructureSource = z.infer<typeof sourceSchema>;
export type SearchRow = z.infer<typeof searchRowSchema>;
export type SearchReply = z.infer<typeof searchReplySchema>;
export type StructureReply = z.infer<typeof structureReplySchema>;
