declare module '@react-three/fiber/native/dist/react-three-fiber-native.esm.js' {
  export * from '@react-three/fiber/native';
}
