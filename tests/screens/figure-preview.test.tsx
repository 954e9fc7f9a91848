import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { FigureDrawing } from '../../components/plot/FigureDrawing';
import { FigurePreview } from '../../components/plot/FigurePreview';

const FIGURE = { width: 560, height: 340, background: '#FFFFFF', paths: [], texts: [] };

test('the picture has the size of the layout on iOS, and twice that in pixels on Android', async () => {
  const toDataURL = jest.fn((callback) => callback(btoa('png')));
  const ref = createRef();
  render(<FigurePreview ref={ref} figure={FIGURE} />);
  screen.UNSAFE_getByType(Svg).instance.toDataURL = toDataURL;
  await ref.current.capturePng();

  const { width, height } = StyleSheet.flatten(screen.UNSAFE_getByType(FigureDrawing).parent.props.style);
  const scale = Platform.OS === 'ios' ? 1 : 2;
  expect(toDataURL.mock.calls[0][1]).toEqual({ width: scale * width, height: scale * height });
});
