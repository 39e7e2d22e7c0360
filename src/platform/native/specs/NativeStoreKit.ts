import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type StoreKitOffer = {
  priceLabel: string;
  trialDays: number;
};

export type StoreKitPurchase = {
  /** Absent if the purchase is pending or was cancelled. */
  signedTransaction?: string;
  isPending?: boolean;
};

export interface Spec extends TurboModule {
  /** Resolves to null if the device may not make payments or the store lacks the product. */
  getOffer(productId: string): Promise<StoreKitOffer | null>;
  purchaseProduct(productId: string, accountToken: string): Promise<StoreKitPurchase>;
  /** Resolves to false if the user cancels the store's sign-in. */
  syncTransactions(): Promise<boolean>;
  getLatestTransaction(productId: string): Promise<string | null>;
  /** Starts onTransactionUpdate. Later calls do nothing. */
  observeTransactions(): void;
  readonly onTransactionUpdate: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.get<Spec>('NativeStoreKit');
