import { createChatCompletionsModel } from './createChatCompletionsModel';
import type { InstructorModel } from './InstructorModel';
import type { InstructorSettings } from './instructorSettings';

/** Returns null if the operator has set no endpoint. There is no default one. */
export function createConfiguredModel(settings: InstructorSettings): InstructorModel | null {
  const { INSTRUCTOR_BASE_URL: baseUrl, INSTRUCTOR_MODEL: modelName } = settings;
  if (baseUrl === undefined) return null;
  if (modelName === undefined) {
    throw new Error(
      'Invalid environment variable INSTRUCTOR_MODEL: required with INSTRUCTOR_BASE_URL',
    );
  }
  return createChatCompletionsModel({
    baseUrl,
    modelName,
    apiKey: settings.INSTRUCTOR_API_KEY,
    maxTokenCount: settings.INSTRUCTOR_MAX_TOKENS,
    extraFields: settings.INSTRUCTOR_EXTRA_FIELDS,
  });
}
