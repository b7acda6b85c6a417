// A mock exam's preset as it is typed, and what is wrong with it.
import {
  examPresetSchema,
  practiceSourceSchema,
  questionTypeSchema,
  type ExamPreset,
  type PracticeSource,
  type Quota,
} from '@aqb/domain';
import { z } from 'zod';

export const presetFormSchema = z.object({
  name: z.string(),
  source: practiceSourceSchema,
  by: z.enum(['total', 'folder', 'tag', 'type', 'subfolder']),
  count: z.string(),
  /** By `quotaKey`. What was typed for another kind of draw stays, in case that is chosen again. */
  quotas: z.record(z.string(), z.string()),
  points: z.record(questionTypeSchema, z.string()),
  minutes: z.string(),
  passMark: z.string(),
  shuffleOptions: z.boolean(),
});
export type PresetForm = z.infer<typeof presetFormSchema>;

/** What a quota can be set for. */
export type QuotaGroup = Omit<Quota, 'count'>;

export const quotaKey = ({ folderId, tagId, type }: QuotaGroup): string => [folderId, tagId, type].join(':');

export const newPreset = (source: PracticeSource): ExamPreset => ({
  name: 'Mock exam',
  source,
  draw: { by: 'total', count: 40 },
  rules: { points: { choice: 1, blank: 1, open: 1 }, minutes: 60, passMark: 60, shuffleOptions: false },
});

export const formOf = ({ name, source, draw, rules }: ExamPreset): PresetForm => ({
  name,
  source,
  by: draw.by,
  count: draw.by === 'total' ? String(draw.count) : '',
  quotas: Object.fromEntries(
    'quotas' in draw ? draw.quotas.map((quota) => [quotaKey(quota), String(quota.count)]) : [],
  ),
  points: {
    choice: String(rules.points.choice),
    blank: String(rules.points.blank),
    open: String(rules.points.open),
  },
  minutes: String(rules.minutes ?? ''),
  passMark: String(rules.passMark),
  shuffleOptions: rules.shuffleOptions,
});

/** NaN for what is not a number. Some keypads have a comma for the point, and some type wide digits. */
function numberFrom(typed = ''): number {
  const digits = typed
    .normalize('NFKC')
    .trim()
    .replace(/,(?=\d{1,2}$)/, '.');
  return /^\d*\.?\d+$/.test(digits) ? Number(digits) : NaN;
}

/** `groups` are the rows on offer for the form's kind of draw. Errors are by field, or by `quotaKey`. */
export function readForm(form: PresetForm, groups: readonly QuotaGroup[]) {
  const { name, source, by, points, shuffleOptions } = form;
  const quotas = groups.flatMap(({ folderId, tagId, type }) => {
    const typed = form.quotas[quotaKey({ folderId, tagId, type })]?.trim();
    return typed && numberFrom(typed) !== 0 ? { folderId, tagId, type, count: numberFrom(typed) } : [];
  });
  const draw = { by, count: numberFrom(form.count), quotas };
  const rules = {
    points: {
      choice: numberFrom(points.choice),
      blank: numberFrom(points.blank),
      open: numberFrom(points.open),
    },
    minutes: form.minutes.trim() === '' ? null : numberFrom(form.minutes),
    passMark: numberFrom(form.passMark),
    shuffleOptions,
  };
  const { data: preset, error } = examPresetSchema.safeParse({ name, source, draw, rules });
  const errors: Partial<Record<string, string>> = {};
  for (const { path, message } of error?.issues ?? []) {
    const quota = path[1] === 'quotas' ? quotas[Number(path[2])] : undefined;
    errors[quota ? quotaKey(quota) : String(path.at(-1))] ??= message;
  }
  return { preset, errors, draw: examPresetSchema.shape.draw.safeParse(draw).data };
}
