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
    "DE": (
        "+491510000",
        "Jonas Lukas Felix Jürgen Mia Tobias Stefan Moritz",
        "Weber Müller Braun Krüger Vogel Hartmann Lang Becker",
    ),
    "GB": (
        "+44740000",
        "Harry Oliver Amelia Callum Jack Liam Owen Rhys",
        "Bennett Hughes Clarke Walsh Reid Turner Shaw Mills",
    ),
    "FR": (
        "+3360000",
        "Chloé Théo Hugo Benoît Inès Julien Mathis Rémi",
        "Martin Lefèvre Moreau Girard Roux Blanc Faure Perrin",
    ),
    "IT": (
        "+39320000",
        "Luca Matteo Giulia Davide Marco Paolo Enzo Fabio",
        "Romano Ricci Conti Greco Bruno Gallo Costa Marino",
    ),
    "NL": (
        "+3161000",
        "Sanne Daan Bram Thijs Joost Ruben Niels Sven",
        "Bakker Visser Smit Jansen Mulder Bos Dekker Vos",
    ),
    "PL": (
        "+4851200",
        "Łukasz Michał Paweł Jakub Marek Tomasz Piotr Rafał",
        "Wójcik Nowak Kołodziej Mazur Zając Król Dudek Sikora",
    ),
    "JO": (
        "+96279000",
        "Omar Yousef Tariq Sami Karim Zaid Faris Rami",
        "Haddad Nasser Khalil Mansour Saleh Hamdan Darwish Awad",
    ),
    "US": (
        "+1202555",
        "Ethan Mason Tyler Noah Ryan Dylan Austin Logan",
        "Brooks Carter Reyes Foster Hayes Miller Parker Sullivan",
    ),
}

CLINICAL_NOTES = (
    "",
    "",
    "Second visit. Speaks English. Flies home on Monday.",
    "Prefers morning appointments. Referred by a former patient.",
    "Travelling with a companion. Consent form signed at the desk.",
)

PAYMENT_NOTES = (None, None, None, None, "Receipt given at the desk.", "Invoice requested.")
