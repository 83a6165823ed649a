"""Fictional names and prices for the demo clinic."""

# label, type, amount, currency, payment method, icon, color
SHORTCUTS = (
    ("Consultation", "income", "1500", "TRY", "cash", "stethoscope", "blue"),
    ("Hair transplant", "income", "2400", "EUR", "cash", "scissors", "violet"),
    ("PRP session", "income", "150", "EUR", "card", "syringe", "pink"),
    ("Care kit", "income", "60", "GBP", "cash", "sparkles", "teal"),
    ("Supplies", "expense", "2000", "TRY", "card", "package", "amber"),
    ("Airport pickup", "expense", "1200", "TRY", "cash", "plane", "slate"),
)

# country: phone prefix (four digits are appended), first names, last names
PATIENT_ORIGINS = {
    "TR": (
        "+90532000",
        "Ayşe Çağrı İpek İsmail Zeynep Emre Şule Ömer Gökhan Deniz Burak Ülkü Kerem Nazlı",
        "Işık Öztürk Şahin Kaya Çelik Arslan Doğan Koç Güneş Aksoy Erdem Yalçın Ünal",
    ),
    "DE": ("+491510000", "Jonas Lukas Felix Jürgen Mia Tobias", "Weber Müller Braun Krüger Vogel"),
    "GB": ("+44740000", "Harry Oliver Amelia Callum Jack", "Bennett Hughes Clarke Walsh Reid"),
    "FR": ("+3360000", "Chloé Théo Hugo Benoît Inès", "Martin Lefèvre Moreau Girard"),
    "IT": ("+39320000", "Luca Matteo Giulia Davide", "Romano Ricci Conti Greco"),
    "NL": ("+3161000", "Sanne Daan Bram Thijs", "Bakker Visser Smit Jansen"),
    "PL": ("+4851200", "Łukasz Michał Paweł", "Wójcik Nowak Kołodziej"),
    "JO": ("+96279000", "Omar Yousef Tariq", "Haddad Nasser Khalil"),
    "US": ("+1202555", "Ethan Mason Tyler Noah", "Brooks Carter Reyes Foster"),
}

CLINICAL_NOTES = (
    "",
    "",
    "Second visit. Speaks English. Flies home on Monday.",
    "Prefers morning appointments. Referred by a former patient.",
    "Travelling with a companion. Consent form signed at the desk.",
)

PAYMENT_NOTES = (None, None, None, None, "Receipt given at the desk.", "Invoice requested.")
