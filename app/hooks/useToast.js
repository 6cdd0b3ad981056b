import { toast } from '../context/toasts';

export const useToast = () => toast;
