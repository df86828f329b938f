import { Fragment, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { findMatchRanges } from '@/domain/search';
import { isolateText } from '@/i18n/isolateText';
import { createStyles } from '@/theme';

interface MarkedTextProps {
  text: string;
  query: string;
}

/** `text` with each match of `query` marked. It inherits the style of the `Text` around it. */
export function MarkedText({ text, query }: MarkedTextProps): ReactElement {
  const styles = useStyles();
  const isolatedText = isolateText(text);
  const ranges = findMatchRanges(isolatedText, query);

  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {isolatedText.slice(ranges[index - 1]?.end ?? 0, start)}
          <NativeText style={styles.match}>{isolatedText.slice(start, end)}</NativeText>
        </Fragment>
      ))}
      {isolatedText.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}

const useStyles = createStyles(({ accent }) => ({
  match: { fontWeight: '700', color: accent.onTint, backgroundColor: accent.tint },
}));
