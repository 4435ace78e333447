import { createPlayhead } from '../../../../dev/sceneFactories';
import { listOutputChannels } from '../playhead';

test('output channels are offset, distinct and ascending, and exclude Mute and Flip', () => {
  const playheads = [
    createPlayhead({ channelOpts: [3, 16, 'mute'] }),
    createPlayhead({ channelOpts: [3, 'flip'] }),
  ];
  expect(listOutputChannels(playheads, 1)).toEqual([1, 4]);
});
