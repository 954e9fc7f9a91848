import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';

import { decodeBase64 } from '../../src/utils/encoding/base64';
import type { Figure } from '../../src/utils/figure/figure';
import { FigureDrawing } from './FigureDrawing';

export interface FigurePreviewHandle {
  capturePng(): Promise<Uint8Array>;
}

/** Points of the drawing for each unit of the figure. */
const LAYOUT_SCALE = 1.25;
/** iOS takes the size of the picture in points, and multiplies it by the screen's scale of 2 or 3. */
const CAPTURE_SCALE = Platform.OS === 'ios' ? 1 : 2;

/**
 * Fills its parent with a figure that can be saved as a picture. iOS captures a drawing at the size of its layout,
 * whatever size is asked for, so it is laid out at the size of the picture and scaled to fit.
 */
export function FigurePreview({ figure, ref }: { figure: Figure; ref: Ref<FigurePreviewHandle> }): ReactElement {
  const svgRef = useRef<Svg>(null);
  const [previewWidth, setPreviewWidth] = useState(figure.width);
  const width = Math.round(LAYOUT_SCALE * figure.width);
  const height = Math.round(LAYOUT_SCALE * figure.height);

  useImperativeHandle(ref, () => ({
    async capturePng() {
      const size = { width: CAPTURE_SCALE * width, height: CAPTURE_SCALE * height };
      const base64 = await new Promise<string>((resolve) => svgRef.current?.toDataURL(resolve, size));
      if (!base64) throw new Error('toDataURL gave no image');
      return new Uint8Array(decodeBase64(base64));
    },
  }));

  return (
    <View style={styles.preview} onLayout={({ nativeEvent }) => setPreviewWidth(nativeEvent.layout.width)}>
      <View style={[styles.drawing, { width, height, transform: [{ scale: previewWidth / width }] }]}>
        <FigureDrawing ref={svgRef} figure={figure} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  drawing: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
