import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { splitAtMatches } from '../../search/matching';
import type { Palette } from '../../theme/palette';
import { useStyles } from '../../theme/usePalette';

interface HighlightedTextProps {
  text: string;
  query: string;
}

/** Marks each occurrence of `query`. It must be inside a text component, whose font it inherits. */
export default function HighlightedText({
  text,
  query,
}: HighlightedTextProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <>
      {splitAtMatches(text, query).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    match: {
      paddingHorizontal: 2,
      borderRadius: 4,
      color: palette.onWarningContainer,
      backgroundColor: palette.warningContainer,
    },
  });
