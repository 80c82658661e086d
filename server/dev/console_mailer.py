"""A mailer for development, which needs no mail server."""


class ConsoleMailer:
    def send_code(self, address: str, code: str) -> None:
        # The end-to-end tests read this line; one write keeps concurrent lines apart.
        print(f"Sign-in code for {address}: {code}\n", end="", flush=True)
