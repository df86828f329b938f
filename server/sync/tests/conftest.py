from sync.tests.fixtures import *  # noqa: F403
