"""The text of each mail, per language. Users' text appears only in the plain-text body."""

from vezne.mail.mailer import Mail
from vezne.members.models import Locale


def build_code_mail(recipient: str, locale: Locale, code: str) -> Mail:
    if locale is Locale.TR:
        subject = "Vezne doğrulama kodunuz"
        body = (
            f"Vezne doğrulama kodunuz: {code}\n\n"
            "Kod 10 dakika geçerlidir ve bir kez kullanılabilir. Kimseyle paylaşmayın.\n"
            "Bu kodu siz istemediyseniz bu e-postayı yok sayabilirsiniz."
        )
    else:
        subject = "Your Vezne code"
        body = (
            f"Your Vezne code is {code}\n\n"
            "It works once, within 10 minutes. Don't share it with anyone.\n"
            "If you didn't ask for it, you can ignore this e-mail."
        )
    return Mail(recipient, subject, body)


def build_invitation_mail(recipient: str, locale: Locale, clinic_name: str) -> Mail:
    # With line breaks, a name could pass for a paragraph of the template.
    clinic_name = " ".join(clinic_name.split())
    if locale is Locale.TR:
        subject = "Vezne'de bir klinik ekibine eklendiniz"
        body = (
            f"{clinic_name} sizi Vezne'deki ekibine ekledi.\n\n"
            f"Vezne uygulamasını açın ve {recipient} adresiyle giriş yapın. "
            "Şifre gerekmez; size tek kullanımlık bir kod göndereceğiz."
        )
    else:
        subject = "You've been added to a clinic on Vezne"
        body = (
            f"{clinic_name} has added you to its team on Vezne.\n\n"
            f"Open the Vezne app and sign in with {recipient}. "
            "There is no password: we'll send you a one-time code."
        )
    return Mail(recipient, subject, body)
