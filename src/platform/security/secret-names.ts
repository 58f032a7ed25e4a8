export const SECRET_NAMES = ['tokens', 'recovery-key', 'app-lock'] as const;
export type SecretName = (typeof SECRET_NAMES)[number];

export interface Secrets {
  read(name: SecretName): Promise<string | null>;
  write(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}
