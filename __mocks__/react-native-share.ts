import type { ShareOptions } from 'react-native-share';

/** The user cancels every share. */
export default {
  open: jest.fn(async ({ failOnCancel = true }: ShareOptions) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true, message: '' };
  }),
};
