/** React Native's Jest environment, plus the libraries that Jest's own loader cannot run. */
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import * as fontkit from 'fontkit';
import sharp from 'sharp';
import { loadYoga } from 'yoga-layout/load';

export default class LayoutEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, { fontkit, sharp, Yoga: await loadYoga() });
  }
}
