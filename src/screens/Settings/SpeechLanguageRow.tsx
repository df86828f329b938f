export function SpeechLanguageRow(): null {
  return null;
}
