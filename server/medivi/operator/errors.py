class CommandRefusedError(Exception):
    """The command changed nothing. The message appears in `operator.command_log`."""
