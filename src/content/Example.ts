import type { Scene } from '@/core/scene';

/** An example holds no settings, so each is composed for the default tempo and rate. */
export interface Example extends Scene {
  readonly name: string;
  /** One line for the picker that states the example's idea. */
  readonly description: string;
}
