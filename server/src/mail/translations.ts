import type {Locale} from '../profile/schemas.js';

export interface MessageText {
  subject: string;
  body: string;
  footer: string;
}

interface Translation {
  verification: MessageText;
  reset: MessageText;
  accountExists: MessageText;
  formatValidity: (minuteCount: number) => string;
}

export const TRANSLATIONS: Record<Locale, Translation> = {
  en: {
    verification: {
      subject: 'Confirm your email for Pelletry',
      body: 'Enter this code in the app to finish creating your account.',
      footer: 'If you didn’t sign up for Pelletry, you can ignore this email.',
    },
    reset: {
      subject: 'Reset your Pelletry password',
      body: 'Enter this code in the app to choose a new password.',
      footer:
        'If you didn’t ask for this, ignore this email. Your password stays the same.',
    },
    accountExists: {
      subject: 'You already have a Pelletry account',
      body: 'Someone tried to create an account with this address, but it already has one. Sign in instead, or reset your password from the sign-in screen.',
      footer:
        'If this wasn’t you, there is nothing to do. Your account hasn’t changed.',
    },
    formatValidity: minuteCount =>
      `The code is valid for ${minuteCount} minutes.`,
  },
  fr: {
    verification: {
      subject: 'Confirmez votre adresse e-mail pour Pelletry',
      body: 'Saisissez ce code dans l’application pour terminer la création de votre compte.',
      footer:
        'Si vous n’avez pas demandé de compte Pelletry, ignorez cet e-mail.',
    },
    reset: {
      subject: 'Réinitialisez votre mot de passe Pelletry',
      body: 'Saisissez ce code dans l’application pour choisir un nouveau mot de passe.',
      footer:
        'Si vous n’avez rien demandé, ignorez cet e-mail. Votre mot de passe reste le même.',
    },
    accountExists: {
      subject: 'Vous avez déjà un compte Pelletry',
      body: 'Quelqu’un a essayé de créer un compte avec cette adresse, mais elle en a déjà un. Connectez-vous, ou réinitialisez votre mot de passe depuis l’écran de connexion.',
      footer:
        'Si ce n’était pas vous, vous n’avez rien à faire. Votre compte n’a pas changé.',
    },
    formatValidity: minuteCount =>
      `Le code est valable ${minuteCount} minutes.`,
  },
  it: {
    verification: {
      subject: 'Conferma la tua email per Pelletry',
      body: 'Inserisci questo codice nell’app per completare la creazione del tuo account.',
      footer: 'Se non hai richiesto un account Pelletry, ignora questa email.',
    },
    reset: {
      subject: 'Reimposta la tua password di Pelletry',
      body: 'Inserisci questo codice nell’app per scegliere una nuova password.',
      footer:
        'Se non l’hai richiesto tu, ignora questa email. La tua password resta la stessa.',
    },
    accountExists: {
      subject: 'Hai già un account Pelletry',
      body: 'Qualcuno ha provato a creare un account con questo indirizzo, ma ne esiste già uno. Accedi, oppure reimposta la password dalla schermata di accesso.',
      footer:
        'Se non eri tu, non devi fare nulla. Il tuo account non è cambiato.',
    },
    formatValidity: minuteCount =>
      `Il codice è valido per ${minuteCount} minuti.`,
  },
  de: {
    verification: {
      subject: 'Bestätige deine E-Mail-Adresse für Pelletry',
      body: 'Gib diesen Code in der App ein, um dein Konto fertig einzurichten.',
      footer:
        'Wenn du dich nicht bei Pelletry registriert hast, kannst du diese E-Mail ignorieren.',
    },
    reset: {
      subject: 'Setze dein Pelletry-Passwort zurück',
      body: 'Gib diesen Code in der App ein, um ein neues Passwort zu wählen.',
      footer:
        'Wenn du das nicht angefordert hast, ignoriere diese E-Mail. Dein Passwort bleibt unverändert.',
    },
    accountExists: {
      subject: 'Du hast bereits ein Pelletry-Konto',
      body: 'Jemand wollte mit dieser Adresse ein Konto erstellen, aber es gibt schon eines. Melde dich an oder setze dein Passwort auf dem Anmeldebildschirm zurück.',
      footer:
        'Wenn du das nicht warst, musst du nichts tun. Dein Konto ist unverändert.',
    },
    formatValidity: minuteCount =>
      `Der Code ist ${minuteCount} Minuten gültig.`,
  },
  es: {
    verification: {
      subject: 'Confirma tu correo para Pelletry',
      body: 'Introduce este código en la aplicación para terminar de crear tu cuenta.',
      footer:
        'Si no te has registrado en Pelletry, puedes ignorar este correo.',
    },
    reset: {
      subject: 'Restablece tu contraseña de Pelletry',
      body: 'Introduce este código en la aplicación para elegir una contraseña nueva.',
      footer:
        'Si no lo has pedido tú, ignora este correo. Tu contraseña sigue siendo la misma.',
    },
    accountExists: {
      subject: 'Ya tienes una cuenta de Pelletry',
      body: 'Alguien ha intentado crear una cuenta con esta dirección, pero ya tiene una. Inicia sesión o restablece tu contraseña desde la pantalla de inicio de sesión.',
      footer:
        'Si no has sido tú, no tienes que hacer nada. Tu cuenta no ha cambiado.',
    },
    formatValidity: minuteCount =>
      `El código es válido durante ${minuteCount} minutos.`,
  },
};
