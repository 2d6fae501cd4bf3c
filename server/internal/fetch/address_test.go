package fetch

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestIsPublicAddressAcceptsPublicAddresses(t *testing.T) {
	for _, address := range []string{"93.184.215.14", "172.32.0.1", "100.128.0.1", "::ffff:93.184.215.14", "2606:2800:21f::1"} {
		assert.True(t, IsPublicAddress(netip.MustParseAddr(address)), address)
	}
}

func TestIsPublicAddressRefusesOtherAddresses(t *testing.T) {
	for category, addresses := range map[string][]string{
		"loopback":      {"127.0.0.1", "127.8.8.8", "::1"},
		"private":       {"10.0.0.1", "172.16.0.1", "192.168.1.1", "fd00::1", "100.64.0.1"},
		"link-local":    {"169.254.1.1", "fe80::1", "fe80::1%eth0"},
		"unspecified":   {"0.0.0.0", "0.1.2.3", "::"},
		"multicast":     {"224.0.0.1", "255.255.255.255", "ff02::1"},
		"embedded IPv4": {"::ffff:10.0.0.1", "::10.0.0.1", "64:ff9b::a00:1", "2002:a00:1::", "2001::a00:1"},
	} {
		for _, address := range addresses {
			assert.False(t, IsPublicAddress(netip.MustParseAddr(address)), "%s address %s", category, address)
		}
	}
}
