from dev.console_mailer import ConsoleMailer


def test_code_is_printed_on_one_line(capsys):
    ConsoleMailer().send_code("mei@example.com", "012345")

    assert capsys.readouterr().out == "Sign-in code for mei@example.com: 012345\n"
