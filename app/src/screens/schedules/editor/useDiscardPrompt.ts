export { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
