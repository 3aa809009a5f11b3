"""Signs data as the App Store does, with a generated certificate chain."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from jose import jws

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
UNRELATED_OID = "1.2.3.4"
VALID_FROM = datetime(2026, 1, 1, tzinfo=UTC)
VALID_UNTIL = datetime(2030, 1, 1, tzinfo=UTC)
APP_FIELDS = {"bundleId": "com.pritchel.app", "environment": "Production"}


def to_milliseconds(instant):
    return int(instant.timestamp() * 1000)


def issue_certificate(name, oid, *, issuer=None, is_ca=True, valid_until=VALID_UNTIL):
    key = ec.generate_private_key(ec.SECP256R1() if name == "leaf" else ec.SECP384R1())
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, name)])
    issuer_key, issuer_name = (issuer[0], issuer[1].subject) if issuer else (key, subject)
    builder = (
        x509.CertificateBuilder(issuer_name, subject, key.public_key(), 1, VALID_FROM, valid_until)
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        .add_extension(x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00"), critical=False)
    )
    return key, builder.sign(issuer_key, hashes.SHA384())


class AppStore:
    def __init__(self, clock):
        self.clock = clock
        self.root = issue_certificate("root", UNRELATED_OID)
        self.issue_chain()

    def issue_chain(self, intermediate_oid=INTERMEDIATE_OID, leaf_oid=LEAF_OID, is_ca=True, valid_until=VALID_UNTIL):
        intermediate = issue_certificate("intermediate", intermediate_oid, issuer=self.root, is_ca=is_ca)
        self.key, leaf = issue_certificate("leaf", leaf_oid, issuer=intermediate, is_ca=False, valid_until=valid_until)
        self.chain = [leaf, intermediate[1], self.root[1]]

    def get_time(self, **offset):
        return to_milliseconds(self.clock.now() + timedelta(**offset))

    def sign(self, payload):
        x5c = [b64encode(certificate.public_bytes(serialization.Encoding.DER)).decode() for certificate in self.chain]
        key = self.key.private_bytes(
            serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
        )
        return jws.sign({"signedDate": self.get_time()} | payload, key, {"x5c": x5c}, "ES256")

    def sign_transaction(self, **fields):
        """By default, the first period of one subscription, which ends in 30 days."""
        defaults = {
            "productId": "com.pritchel.app.subscription",
            "originalTransactionId": "1000",
            "transactionId": "1000",
            "expiresDate": self.get_time(days=30),
        }
        return self.sign(APP_FIELDS | defaults | fields)

    def sign_notification(self, notification_type, **data):
        payload = {"notificationType": notification_type, "notificationUUID": str(uuid4()), "data": APP_FIELDS | data}
        return self.sign(payload)
