package fetch

import (
	"net/netip"
	"slices"
)

// AddressPolicy reports whether a user-supplied URL may connect to address.
type AddressPolicy func(address netip.Addr) bool

// globalIPv6Prefix is the only range from which public IPv6 addresses are allocated.
var globalIPv6Prefix = netip.MustParsePrefix("2000::/3")

// reservedPrefixes are the special-purpose ranges that netip counts as global unicast and not as private.
var reservedPrefixes = []netip.Prefix{
	netip.MustParsePrefix("0.0.0.0/8"),       // "this network"
	netip.MustParsePrefix("100.64.0.0/10"),   // carrier-grade NAT
	netip.MustParsePrefix("192.0.0.0/24"),    // protocol assignments
	netip.MustParsePrefix("192.0.2.0/24"),    // documentation
	netip.MustParsePrefix("198.18.0.0/15"),   // benchmarking
	netip.MustParsePrefix("198.51.100.0/24"), // documentation
	netip.MustParsePrefix("203.0.113.0/24"),  // documentation
	netip.MustParsePrefix("240.0.0.0/4"),     // future use
	netip.MustParsePrefix("2001::/23"),       // protocol assignments, including Teredo
	netip.MustParsePrefix("2001:db8::/32"),   // documentation
	netip.MustParsePrefix("2002::/16"),       // 6to4, which embeds an IPv4 address
}

// IsPublicAddress is the production AddressPolicy. It refuses private, loopback, link-local and reserved addresses.
func IsPublicAddress(address netip.Addr) bool {
	address = address.Unmap()
	if !address.IsGlobalUnicast() || address.IsPrivate() || (address.Is6() && !globalIPv6Prefix.Contains(address)) {
		return false
	}
	return !slices.ContainsFunc(reservedPrefixes, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}
