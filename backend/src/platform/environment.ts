import type * as z from 'zod';

/** Returns the variables that `schema` declares, or throws an error that names each invalid one. */
export function readEnvironment<T>(
  schema: z.ZodType<T>,
  environment: NodeJS.ProcessEnv = process.env,
): T {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const issues = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`invalid configuration: ${issues.join('; ')}`);
}
