import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { promptStore } from './promptStore';

/** The dialog with which a fake asks for its outcome. It is styled unlike the app on purpose. */
export function PromptOverlay(): ReactElement | null {
  const prompt = useStore(promptStore, ({ prompts }) => prompts[0]);
  if (!prompt) return null;

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <ScrollView role="alertdialog" aria-label={prompt.title} style={styles.dialog}>
        <Text style={styles.title}>{prompt.title}</Text>
        {prompt.message ? <Text style={styles.message}>{prompt.message}</Text> : null}
        {prompt.choices.map((choice) => (
          <Pressable
            key={choice}
            role="button"
            onPress={() => prompt.selectChoice(choice)}
            style={styles.choice}
          >
            <Text style={styles.choiceLabel}>{choice}</Text>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { zIndex: 10, justifyContent: 'center', padding: 40, backgroundColor: '#00000066' },
  dialog: { flexGrow: 0, borderRadius: 14, backgroundColor: '#F4F4F6' },
  title: { padding: 16, fontSize: 17, fontWeight: '600', textAlign: 'center', color: '#000000' },
  message: { paddingHorizontal: 16, paddingBottom: 16, fontSize: 13, color: '#000000' },
  choice: { padding: 12, borderTopWidth: 1, borderTopColor: '#D4D4D8' },
  choiceLabel: { fontSize: 17, textAlign: 'center', color: '#0057D9' },
});
