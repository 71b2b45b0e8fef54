// The keyboard and the autofill that each kind of field should get.

export const emailInput = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const nameInput = { autoComplete: 'name', autoCapitalize: 'words' } as const;

export const currentPasswordInput = { password: true, autoComplete: 'current-password' } as const;

export const newPasswordInput = { password: true, autoComplete: 'new-password' } as const;
