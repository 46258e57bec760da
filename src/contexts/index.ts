export * from './ConfirmationContext';
export * from './ServicesContext';
export * from './StoreContext';
export * from './ToastContext';
