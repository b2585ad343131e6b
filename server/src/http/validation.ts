import type { FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';
import { HttpError } from './http-error.ts';

type Issue = z.core.$ZodIssue;
type Path = PropertyKey[];

const MAX_QUOTED_LENGTH = 40;
const SECRET_FIELD = /^code$|token$/i;

function getValueAt(input: unknown, path: Path): unknown {
  return path.reduce((value, key) => (value as Record<PropertyKey, unknown> | null)?.[key], input);
}

function formatPath(path: Path): string {
  const segments = path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`));
  return segments.join('').slice(1) || 'body';
}

function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function describeValue(value: unknown): string {
  if (Array.isArray(value)) return 'an array';
  if (typeof value === 'object' && value !== null) return 'an object';
  if (typeof value !== 'string') return String(value);
  return value.length > MAX_QUOTED_LENGTH
    ? `a string of ${countCodePoints(value)} characters`
    : JSON.stringify(value);
}

function describeViolation(path: Path, rule: string, value: unknown): string {
  const violation = `${formatPath(path)} ${rule}`;
  const isSecret = SECRET_FIELD.test(String(path.at(-1)));
  return isSecret ? violation : `${violation}, received ${describeValue(value)}`;
}

function describeBound(path: Path, bound: string, value: unknown, origin: string): string {
  const field = formatPath(path);
  if (Array.isArray(value)) return `${field}.length must be ${bound}, received ${value.length}`;
  if (origin === 'string' && typeof value === 'string') {
    return `${field}.length must be ${bound}, received ${countCodePoints(value.trim())}`;
  }
  return describeViolation(path, `must be ${bound}`, value);
}

/** Describes the alternative that the input attempts, or lists all of them when it attempts none. */
function describeUnion(alternatives: Issue[][], input: unknown): string {
  const isPresent = (issue: Issue) => getValueAt(input, issue.path) !== undefined;
  const attemptedIssue = alternatives.flat().find(isPresent);
  if (attemptedIssue) return describeIssue(attemptedIssue, input);
  const fieldLists = alternatives.map((issues) =>
    issues.map((issue) => formatPath(issue.path)).join(' with '),
  );
  return `${fieldLists.join(', or ')} is required`;
}

function describeIssue(issue: Issue, input: unknown): string {
  const { path } = issue;
  const value = getValueAt(input, path);
  const field = formatPath(path);
  const describe = (rule: string) => describeViolation(path, rule, value);

  // The contract's own messages start in lower case, and Zod's defaults in upper case.
  if (/^[a-z]/.test(issue.message)) {
    const isScalar = value !== undefined && typeof value !== 'object';
    return isScalar ? describe(issue.message) : `${field} ${issue.message}`;
  }
  if (value === undefined) return `${field} is required`;
  switch (issue.code) {
    case 'too_big':
      return describeBound(path, `at most ${issue.maximum}`, value, issue.origin);
    case 'too_small':
      return describeBound(path, `at least ${issue.minimum}`, value, issue.origin);
    case 'invalid_type':
      return describe(`must be of type ${issue.expected}`);
    case 'invalid_format':
      return describe(
        `must be ${issue.format === 'datetime' ? 'an ISO 8601 timestamp with an offset' : `a ${issue.format}`}`,
      );
    case 'invalid_value':
      return describe(`must be one of ${issue.values.join(', ')}`);
    case 'unrecognized_keys':
      return `${field} must not contain the field ${describeValue(issue.keys[0])}`;
    case 'invalid_union':
      return describeUnion(issue.errors, input);
    default:
      return describe('is invalid');
  }
}

/** Reports one issue. An oversized array explains a request better than any of its elements. */
function describeIssues(issues: Issue[], input: unknown): string {
  const sizeIssue = issues.find((issue) => issue.code === 'too_big' && issue.origin === 'array');
  const issue = sizeIssue ?? issues[0];
  return issue ? describeIssue(issue, input) : 'body is invalid';
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> = ({ schema }) => {
  const compiledSchema = z.compile(schema);
  return (data: unknown) => {
    const input = data ?? {};
    const result = compiledSchema.safeParse(input);
    if (result.success) return { value: result.data };
    return {
      error: new HttpError('validation_failed', describeIssues(result.error.issues, input)),
    };
  };
};
