import type { ComponentProps, ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { KnurlMark } from '../../../components/KnurlMark';
import { colors, sizes, spacing, typography, type TextVariant } from '../../../theme';
import type { CardContent } from '../cardContent';
import { CARD_PADDING, CARD_SIZE } from '../cardGeometry';
import { CardArtwork } from './CardArtwork';

/** A longer title needs a smaller font to fit on two lines. */
const MAX_HEADING_LENGTH = 48;

interface GraphCardProps {
  content: CardContent;
  /** The width and height in pt. */
  size: number;
  ref?: Ref<View>;
}

interface CardSectionProps {
  content: CardContent;
  /** The length of a design unit in pt. */
  scale: number;
}

interface ScaledTextProps extends ComponentProps<typeof AppText> {
  variant: TextVariant;
  scale: number;
}

/** The shared image. Its proportions depend on neither `size` nor the system text size. */
export function GraphCard({ content, size, ref }: GraphCardProps): ReactElement {
  const scale = size / CARD_SIZE;
  return (
    <View ref={ref} collapsable={false} style={[styles.card, { width: size, height: size }]}>
      <CardArtwork positions={content.positions} size={size} />
      <View style={[StyleSheet.absoluteFill, styles.sections, { padding: CARD_PADDING * scale }]}>
        <CardHeadline content={content} scale={scale} />
        <CardFooter content={content} scale={scale} />
      </View>
    </View>
  );
}

function CardHeadline({ content, scale }: CardSectionProps): ReactElement {
  const { title, subtitle, valueText, gainText, hasImproved } = content;
  const titleVariant = title.length > MAX_HEADING_LENGTH ? 'labelStrong' : 'heading';
  const badgeStyle = {
    paddingHorizontal: spacing.md * scale,
    paddingVertical: spacing.xs * scale,
    borderRadius: spacing.lg * scale,
    backgroundColor: hasImproved ? colors.gainMuted : colors.control,
  };
  return (
    <View>
      <ScaledText variant={titleVariant} scale={scale} numberOfLines={3}>
        {title}
      </ScaledText>
      <ScaledText variant="label" tone="secondary" scale={scale}>
        {subtitle}
      </ScaledText>
      <View style={[styles.row, { gap: spacing.md * scale, marginTop: spacing.xs * scale }]}>
        <ScaledText variant="display" scale={scale}>
          {valueText}
        </ScaledText>
        <View style={badgeStyle}>
          <ScaledText variant="labelStrong" tone={hasImproved ? 'gain' : 'primary'} scale={scale}>
            {gainText}
          </ScaledText>
        </View>
      </View>
    </View>
  );
}

function CardFooter({ content, scale }: CardSectionProps): ReactElement {
  const { startText, endText, authorText } = content;
  return (
    <View style={{ gap: spacing.md * scale }}>
      <View style={[styles.row, startText === null ? styles.centered : styles.justified]}>
        {startText !== null && (
          <ScaledText variant="caption" tone="secondary" scale={scale}>
            {startText}
          </ScaledText>
        )}
        <ScaledText variant="caption" tone="secondary" scale={scale}>
          {endText}
        </ScaledText>
      </View>
      <View style={[styles.row, styles.justified]}>
        <View style={[styles.row, { gap: spacing.xs * scale }]}>
          <KnurlMark size={sizes.icon * scale} />
          <ScaledText variant="heading" scale={scale}>
            Knurl
          </ScaledText>
        </View>
        <ScaledText variant="labelStrong" tone="secondary" scale={scale}>
          {authorText}
        </ScaledText>
      </View>
    </View>
  );
}

function ScaledText({ scale, ...textProps }: ScaledTextProps): ReactElement {
  const metrics = { letterSpacing: 0, ...typography[textProps.variant] };
  const style = {
    fontSize: metrics.fontSize * scale,
    lineHeight: metrics.lineHeight * scale,
    letterSpacing: metrics.letterSpacing * scale,
  };
  return <AppText allowFontScaling={false} style={style} {...textProps} />;
}

const styles = StyleSheet.create({
  // The upload is a JPEG, so the background must be opaque.
  card: { backgroundColor: colors.background },
  sections: { justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center' },
  centered: { justifyContent: 'center' },
  justified: { justifyContent: 'space-between' },
});
