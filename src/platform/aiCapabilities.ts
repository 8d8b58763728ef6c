import type {LocalModel} from './localModel';

export interface AiCapabilities {
  localModel: LocalModel;
}
