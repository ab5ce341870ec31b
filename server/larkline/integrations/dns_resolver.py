class SystemDnsResolver:
    """Resolves through dnspython."""
