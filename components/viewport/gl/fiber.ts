// The package's default entry is CommonJS and would bundle a second copy of three. This one also gives the browser
// preview the same Canvas as the phones.
export { Canvas, useFrame, useThree } from '@react-three/fiber/native/dist/react-three-fiber-native.esm.js';
