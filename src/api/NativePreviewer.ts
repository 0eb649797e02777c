import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Each string is one channel of 48 kHz Float32 samples, in base64. An empty `loop` ends playback.
   * Resolves when `lead` is handed to the engine, with the count of samples before it.
   */
  enqueue(lead: string[], loop: string[]): Promise<number>;
  /** Falls silent at once. */
  halt(): void;
  readonly onInterrupted: CodegenTypes.EventEmitter<void>;
  /** Repeated about once a second while something plays. */
  readonly onMuteChecked: CodegenTypes.EventEmitter<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativePreviewer');
