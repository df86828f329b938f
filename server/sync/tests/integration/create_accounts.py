"""Creates the given number of accounts and prints one access token per line."""

import sys
from uuid import uuid4

import django


def main():
    django.setup()
    # Models can be imported only after `django.setup`.
    from accounts.sessions import start_session
    from accounts.tests.factories import UserFactory

    for _ in range(int(sys.argv[1])):
        print(start_session(user=UserFactory(provider_subject=uuid4())).access_token)


if __name__ == "__main__":
    main()
