export type AssistantParamList = {
  Assistant: undefined;
};
